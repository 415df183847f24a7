import type { OccurrenceAction } from '@/engine/events';
import type { OccurrenceView } from '@/engine/status';

/** What both layouts are given. */
export interface LayoutProps {
  occurrence: OccurrenceView;
  /** The room inside the safe area. */
  width: number;
  height: number;
  /** Its controls are shown, but do not respond yet. */
  disabled: boolean;
  onAction: (type: OccurrenceAction['type']) => void;
}
