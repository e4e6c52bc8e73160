import {Platform} from 'react-native';
import styled from 'styled-components/native';
import {SIZES} from '../../theme/metrics';
import {Icon, type IconName} from '../common/Icon';
import {ThemedText} from '../common/ThemedText';
import {Touchable} from '../common/Touchable';

/** Five labels share the screen's width, so they scale less than other text, as in the system's own tab bars. */
const MAX_FONT_SCALE = 1.15;

interface Props {
  label: string;
  icon: IconName;
  isSelected: boolean;
  /** Number of items that need attention. */
  badgeCount: number;
  onPress: () => void;
}

export function TabBarItem({label, icon, isSelected, badgeCount, onPress}: Props) {
  const color = isSelected ? 'accentText' : 'textSecondary';

  return (
    <Target
      // The tab role has no VoiceOver trait.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} to review` : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      testID={`tab-${label.toLowerCase()}`}
      onPress={onPress}
    >
      <Indicator $isSelected={isSelected}>
        <Icon name={icon} color={color} />
        {badgeCount > 0 && (
          <Badge>
            <ThemedText variant="caption" weight="bold" color="onDanger" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {badgeCount}
            </ThemedText>
          </Badge>
        )}
      </Indicator>
      <ThemedText
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </ThemedText>
    </Target>
  );
}

const Target = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 2px;
  min-height: ${SIZES.tabBar}px;
`;

const Indicator = styled.View<{$isSelected: boolean}>`
  align-items: center;
  justify-content: center;
  width: 56px;
  height: 30px;
  border-radius: 15px;
  background-color: ${({theme, $isSelected}) => ($isSelected ? theme.colors.accentBackground : theme.colors.background)};
`;

const Badge = styled.View`
  position: absolute;
  top: -2px;
  left: 32px;
  align-items: center;
  min-width: 16px;
  padding: 0 4px;
  border-radius: 10px;
  background-color: ${({theme}) => theme.colors.danger};
`;
