import { hostLibraries } from './maven';

// A check of its own, because two runs of Maven that download at once can spoil each other's files.
hostLibraries();
