/** Android's screen reader and keyboard follow the cards' places on screen, so there is nothing to put right. */
export function keepReadingOrder(_scroller: unknown): void {}
