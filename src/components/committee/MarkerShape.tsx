import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import type {Marker} from '../../../core/api/participants';
import {markerShapes} from '../../live/map/markerShapes';
import {markerTones, tones} from '../../theme';

type MarkerShapeProps = {marker: Marker; x: number; y: number; scale: number};

/** A state's shape as the map draws it, for use inside an Svg. */
const MarkerShape = ({marker, x, y, scale}: MarkerShapeProps): ReactElement => {
  const {fill, ink} = tones[markerTones[marker]];
  return (
    <Path
      d={markerShapes[marker]}
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={fill}
      stroke={ink}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
};

export default MarkerShape;
