import { wallTime, type World } from '../simulated/world';

export function clockText(world: World, parts: Intl.DateTimeFormatOptions = {}): string {
  const hourCycle = world.hour24 ? 'h23' : 'h12';
  const format = new Intl.DateTimeFormat('en', {
    timeZone: world.zone,
    hourCycle,
    hour: 'numeric',
    minute: '2-digit',
    ...parts,
  });
  return format.format(wallTime(world));
}
