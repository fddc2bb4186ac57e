import { useSyncExternalStore, type ComponentType, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import type { ScanStatus } from '@/types/objectCapture';
import type { Unsubscribe } from '@/types/subscription';

import { IMAGES_PER_PASS, type FakeObjectCapture } from './FakeObjectCapture';

const VASE_OUTLINE =
  'M172 300h46c0 14-8 20-8 36 0 22 46 40 46 90 0 34-20 62-32 72-12 7-46 7-58 0-12-10-32-38-32-72 0-50 46-68 46-90 0-16-8-22-8-36z';
const DIAL_TICK_COUNT = 48;

function TableScene(): ReactElement {
  return (
    <G>
      <Defs>
        <LinearGradient id="scanWall" x1="0" y1="0" x2="1" y2="0.4">
          <Stop offset="0" stopColor="#E9E3D8" />
          <Stop offset="1" stopColor="#BDB5A8" />
        </LinearGradient>
        <LinearGradient id="scanTable" x1="0" y1="0" x2="0.3" y2="1">
          <Stop offset="0" stopColor="#B98A5B" />
          <Stop offset="1" stopColor="#6F4A2C" />
        </LinearGradient>
        <LinearGradient id="scanGlaze" x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor="#3F8C88" />
          <Stop offset="0.28" stopColor="#7CC0B6" />
          <Stop offset="1" stopColor="#1B4A4E" />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={844} fill="url(#scanWall)" />
      <Path d="M-10 70l78 22v150l-78-8zM80 95l70 20v135l-70-7z" fill="#FFFBEF" opacity={0.5} />
      <Rect y={396} width={390} height={448} fill="url(#scanTable)" />
      <Path
        d="M60 396L-120 844M150 396L90 844M240 396l60 448M330 396l180 448"
        stroke="#4A2F19"
        strokeWidth={1.5}
        opacity={0.25}
      />
      <Ellipse cx={222} cy={500} rx={74} ry={15} fill="#2B1A0C" opacity={0.16} />
      <Ellipse cx={202} cy={500} rx={42} ry={9} fill="#2B1A0C" opacity={0.3} />
      <Path d={VASE_OUTLINE} fill="url(#scanGlaze)" />
      <Path
        d="M135 416q60 20 120 0M135 432q60 20 120 0"
        stroke="#F3EAD7"
        strokeWidth={4}
        fill="none"
        opacity={0.8}
      />
      <Ellipse cx={195} cy={300} rx={23} ry={6} fill="#173C40" stroke="#8FCCC2" strokeWidth={2} />
    </G>
  );
}

function DetectionBox(): ReactElement {
  return (
    <G stroke="#FFFFFF" strokeLinejoin="round" fill="none">
      <Path
        d="M132 272h126v206H132zM108 526l24-48M282 526l-24-48"
        strokeWidth={1.5}
        opacity={0.45}
      />
      <Path d="M108 292h174v234H108zM108 292l24-20h126l24 20" strokeWidth={3} />
    </G>
  );
}

function CoverageDial({ status }: { status: ScanStatus }): ReactElement {
  const coverage = status.isPassComplete
    ? 1
    : (status.imageCount % IMAGES_PER_PASS) / IMAGES_PER_PASS;
  return (
    <G transform="translate(195 618)">
      <Circle r={60} fill="#000000" opacity={0.35} />
      <Path
        d={VASE_OUTLINE}
        fill="#FFFFFF"
        opacity={0.85}
        transform="scale(0.26) translate(-195 -402)"
      />
      {Array.from({ length: DIAL_TICK_COUNT }, (_, tickIndex) => (
        <Line
          key={tickIndex}
          y1={42}
          y2={53}
          stroke="#FFFFFF"
          strokeWidth={2.5}
          strokeLinecap="round"
          opacity={tickIndex < coverage * DIAL_TICK_COUNT ? 1 : 0.3}
          transform={`rotate(${(-360 * tickIndex) / DIAL_TICK_COUNT})`}
        />
      ))}
    </G>
  );
}

/** Draws a vase on a table, under the reticle, box or dial that the system's view would show. */
export function createFakeObjectCaptureView(
  objectCapture: FakeObjectCapture,
): ComponentType<ViewProps> {
  const subscribeToStatus = (listener: () => void): Unsubscribe =>
    objectCapture.addListener('scanStatus', listener);

  return function FakeObjectCaptureView(viewProps: ViewProps): ReactElement {
    const status = useSyncExternalStore(subscribeToStatus, () => objectCapture.status);
    return (
      <View {...viewProps}>
        <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMid slice">
          <TableScene />
          {status?.state === 'ready' && (
            <Circle cx={195} cy={400} r={7} fill="#FFFFFF" stroke="#00000040" strokeWidth={3} />
          )}
          {status?.state === 'detecting' && <DetectionBox />}
          {status?.state === 'capturing' && <CoverageDial status={status} />}
        </Svg>
      </View>
    );
  };
}
