import {Animated} from 'react-native';
import type {LocaleReference} from '../../domain/saved/savedRecords';
import {useAnimatedNumber} from '../../hooks/animation/useAnimatedNumber';
import {useFavorite} from '../../hooks/saved/useFavorite';
import {Icon} from '../common/Icon';
import {RoundTouchable} from '../common/IconButton';

const SCALE_CURVE = {inputRange: [0, 0.6, 1], outputRange: [1, 1.3, 1]};

interface Props {
  reference: LocaleReference;
  isOnHero?: boolean;
  testID?: string;
}

function FavoriteStar({isFavorite, isOnHero}: {isFavorite: boolean; isOnHero: boolean}) {
  const scale = useAnimatedNumber(isFavorite ? 1 : 0).interpolate(SCALE_CURVE);

  return (
    <Animated.View style={{transform: [{scale}]}}>
      {isFavorite ? (
        <Icon name="star" color={isOnHero ? 'favoriteIconOnHero' : 'favoriteIcon'} size={26} />
      ) : (
        <Icon name="star-outline" color={isOnHero ? 'onHeroSecondary' : 'outline'} size={26} />
      )}
    </Animated.View>
  );
}

export function FavoriteButton({reference, isOnHero = false, testID}: Props) {
  const {isFavorite, toggleFavorite} = useFavorite(reference);

  return (
    <RoundTouchable
      role="checkbox"
      aria-label={`Favorite ${reference.localeName}`}
      aria-checked={isFavorite}
      testID={testID}
      onPress={toggleFavorite}
    >
      {/* The key stops a recycled list row from animating to another locale's state. */}
      <FavoriteStar key={reference.localeId} isFavorite={isFavorite} isOnHero={isOnHero} />
    </RoundTouchable>
  );
}
