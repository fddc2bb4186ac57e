import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconTile } from '@/components/ui/IconTile';
import { ALIGNMENT_ROTATION_STEP_RADIANS } from '@/config/editing';
import { useArSession } from '@/hooks/ar/useArSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ControlPanel, PanelHeader } from './ControlPanel';
import { TILE_SIZE } from './ModelTile';
import { MoveButtons } from './MoveButtons';

const TITLE = 'Line up your layout';

export function AlignmentPanel(): ReactElement {
  const { nudgeLayout, rotateLayout, confirmAlignment } = useArSession().alignment;
  useAnnouncement(TITLE);
  return (
    <ControlPanel>
      <PanelHeader
        picture={<IconTile icon="move" size={TILE_SIZE} />}
        title={TITLE}
        subtitle="Tap the floor to bring it there, then drag and twist it."
      />
      <MoveButtons
        rotationStep={ALIGNMENT_ROTATION_STEP_RADIANS}
        onNudge={nudgeLayout}
        onRotate={rotateLayout}
      />
      <ActionButton label="Place layout here" icon="checkmark" onPress={confirmAlignment} />
    </ControlPanel>
  );
}
