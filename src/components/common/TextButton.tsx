import styled from 'styled-components/native';
import {RADII, SIZES} from '../../theme/metrics';
import {ThemedText} from './ThemedText';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
}

export function TextButton({label, ...touchableProps}: Props) {
  return (
    <Container aria-label={label} {...touchableProps}>
      <ThemedText variant="label" color="accentText" weight="bold">
        {label}
      </ThemedText>
    </Container>
  );
}

const Container = styled(Touchable)`
  align-items: center;
  justify-content: center;
  min-width: ${SIZES.touchTarget}px;
  min-height: ${SIZES.touchTarget}px;
  padding: 0 12px;
  border-radius: ${RADII.button}px;
`;
