import styled from 'styled-components/native';
import type {ThemePreference} from '../../../domain/settings/settingsSchema';
import {useSetting} from '../../../hooks/settings/useSetting';
import {INSETS, RADII} from '../../../theme/metrics';
import {Row} from '../../common/flexLayouts';
import {Icon} from '../../common/Icon';
import type {Option} from '../../common/SegmentedControl';
import {ThemedText} from '../../common/ThemedText';
import {Touchable} from '../../common/Touchable';
import {ThemePreview} from './ThemePreview';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

export function ThemePicker() {
  const [preference, setPreference] = useSetting('theme');

  const renderOption = ({value, label}: Option<ThemePreference>) => {
    const isSelected = value === preference;
    return (
      <Target
        key={value}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => setPreference(value)}
      >
        <PreviewFrame $isSelected={isSelected}>
          <ThemePreview preference={value} />
          {isSelected && (
            <CheckBadge>
              <Icon name="check-bold" color="onAccent" size={14} />
            </CheckBadge>
          )}
        </PreviewFrame>
        <ThemedText variant="label" color={isSelected ? 'accentText' : 'textSecondary'} align="center">
          {label}
        </ThemedText>
      </Target>
    );
  };

  return (
    <Container role="radiogroup" aria-label="Theme" $gap={12}>
      {THEME_OPTIONS.map(renderOption)}
    </Container>
  );
}

const Container = styled(Row)`
  align-items: flex-start;
  padding: 14px ${INSETS.control}px 8px;
`;

const Target = styled(Touchable)`
  flex: 1;
  gap: 6px;
  padding-bottom: 6px;
  border-radius: ${RADII.field}px;
`;

const PreviewFrame = styled.View<{$isSelected: boolean}>`
  height: 86px;
  overflow: hidden;
  border: 2px solid ${({theme, $isSelected}) => ($isSelected ? theme.colors.accentOutline : theme.colors.surfaceBorder)};
  border-radius: ${RADII.field}px;
`;

const CheckBadge = styled.View`
  position: absolute;
  right: 6px;
  bottom: 6px;
  padding: 4px;
  border-radius: ${RADII.button}px;
  background-color: ${({theme}) => theme.colors.accent};
`;
