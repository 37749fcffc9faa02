import Svg, { Path } from 'react-native-svg';
import logo from '../assets/logo.json';
import { brandColors } from '../styles/colors';
import { IconTile } from './IconTile';

interface Props {
  size: number;
}

export function Logo({ size }: Props) {
  const markSize = size * 0.62;
  return (
    <IconTile background="charcoal" size={size} isRound>
      <Svg
        aria-hidden
        width={markSize}
        height={markSize}
        viewBox={logo.viewBox}
      >
        <Path d={logo.path} fill={brandColors.mint} fillRule="evenodd" />
      </Svg>
    </IconTile>
  );
}
