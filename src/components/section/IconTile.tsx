import styled from 'styled-components/native';
import {RADII} from '../../theme/metrics';
import {Icon, type IconName} from '../common/Icon';

interface Props {
  icon: IconName;
}

export function IconTile({icon}: Props) {
  return (
    <Tile>
      <Icon name={icon} />
    </Tile>
  );
}

const Tile = styled.View`
  align-items: center;
  justify-content: center;
  width: 44px;
  height: 44px;
  border-radius: ${RADII.button}px;
  background-color: ${({theme}) => theme.colors.accentBackground};
`;
