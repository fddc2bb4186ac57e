import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ToolButton } from '@/components/ui/ToolButton';
import type { NudgeDirection } from '@/services/ar/nudgeOffset';

import { ToolRow } from './ControlPanel';

const NUDGE_BUTTONS: { direction: NudgeDirection; label: string; icon: IconName }[] = [
  { direction: 'left', label: 'Left', icon: 'arrow-back' },
  { direction: 'right', label: 'Right', icon: 'arrow-forward' },
  { direction: 'away', label: 'Away', icon: 'arrow-up' },
  { direction: 'closer', label: 'Closer', icon: 'arrow-down' },
];

interface MoveButtonsProps {
  /** Radians. */
  rotationStep: number;
  disabled?: boolean;
  onNudge(direction: NudgeDirection): void;
  /** `angle` is in radians, counterclockwise seen from above. */
  onRotate(angle: number): void;
}

/** The button equivalents of a drag and a twist. */
export function MoveButtons({
  rotationStep,
  disabled,
  onNudge,
  onRotate,
}: MoveButtonsProps): ReactElement {
  return (
    <ToolRow>
      {NUDGE_BUTTONS.map(({ direction, label, icon }) => (
        <ToolButton
          key={direction}
          icon={icon}
          label={label}
          aria-label={`Move ${direction}`}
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
