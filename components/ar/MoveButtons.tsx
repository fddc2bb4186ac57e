import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ToolButton } from '@/components/ui/ToolButton';

import type { NudgeDirection } from '@/services/layout/nudgeOffset';
import { ToolRow } from './ControlPanel';

const NUDGE_BUTTONS: { direction: NudgeDirection; icon: IconName }[] = [
  { direction: 'left', icon: 'arrow-back' },
  { direction: 'right', icon: 'arrow-forward' },
  { direction: 'away', icon: 'arrow-up' },
  { direction: 'closer', icon: 'arrow-down' },
];
const DEFAULT_LABELS = { left: 'Left', right: 'Right', away: 'Away', closer: 'Closer' };

interface MoveButtonsProps {
  /** Radians. */
  rotationStep: number;
  directionLabels?: Partial<Record<NudgeDirection, string>>;
  disabled?: boolean;
  onNudge(direction: NudgeDirection): void;
  /** `angle` is in radians, counterclockwise seen from above. */
  onRotate(angle: number): void;
}

/** The button equivalents of a drag and a twist. */
export function MoveButtons({
  rotationStep,
  directionLabels,
  disabled,
  onNudge,
  onRotate,
}: MoveButtonsProps): ReactElement {
  const labels = { ...DEFAULT_LABELS, ...directionLabels };
  return (
    <ToolRow>
      {NUDGE_BUTTONS.map(({ direction, icon }) => (
        <ToolButton
          key={direction}
          icon={icon}
          label={labels[direction]}
          aria-label={`Move ${labels[direction].toLowerCase()}`}
          disabled={disabled}
          onPress={() => onNudge(direction)}
        />
      ))}
      <ToolButton
        icon="return-up-back"
        label="Turn"
        aria-label="Turn counterclockwise"
        disabled={disabled}
        onPress={() => onRotate(rotationStep)}
      />
      <ToolButton
        icon="return-up-forward"
        label="Turn"
        aria-label="Turn clockwise"
        disabled={disabled}
        onPress={() => onRotate(-rotationStep)}
      />
    </ToolRow>
  );
}
