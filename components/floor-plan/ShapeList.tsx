import type { ReactElement } from 'react';
import { Image, Path, Text } from 'react-native-svg';

import { TEXT_STYLES } from '@/config/designTokens';
import {
  BASELINE_OFFSET,
  FONT_SIZE,
  PICTURE_SIZE,
  type Shape,
} from '@/services/planning/drawing/shapes';

function ShapeElement({ shape }: { shape: Shape }): ReactElement {
  switch (shape.kind) {
    case 'path':
      return <Path d={shape.pathData} fill="none" {...shape.style} />;
    case 'picture':
      return (
        <Image
          href={shape.asset}
          width={PICTURE_SIZE}
          height={PICTURE_SIZE}
          preserveAspectRatio="none"
          transform={shape.transform}
        />
      );
    case 'text':
      return (
        <Text
          dy={BASELINE_OFFSET}
          transform={shape.transform}
          fill={shape.color}
          fontFamily={TEXT_STYLES.micro.fontFamily}
          fontSize={FONT_SIZE}
          textAnchor="middle"
        >
          {shape.text}
        </Text>
      );
  }
}

/** Must be inside an Svg. */
export function ShapeList({ shapes }: { shapes: Shape[] }): ReactElement[] {
  return shapes.map((shape, index) => <ShapeElement key={index} shape={shape} />);
}
