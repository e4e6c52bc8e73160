import type {Favorite} from '../../../domain/saved/savedRecords';
import {useDirectory} from '../../../hooks/dataset/useDirectory';
import {useAppSelector} from '../../../hooks/redux/reduxHooks';
import {useFavorite} from '../../../hooks/saved/useFavorite';
import {selectFavorites} from '../../../provider/redux/slices/favoritesSlice';
import {FavoriteButton} from '../../section/FavoriteButton';
import {IconTile} from '../../section/IconTile';
import {LeadingColumn} from '../../section/LeadingFigure';
import {LocaleRow} from '../../section/LocaleRow';
import {SectionedList} from '../../section/SectionedList';
import {RecordRow} from './RecordRow';
import {SavedEmptyState} from './SavedEmptyState';
import {SWIPE_HINT, SwipeToDeleteRow} from './SwipeToDeleteRow';

function FavoriteRow({favorite}: {favorite: Favorite}) {
  const locale = useDirectory().findLocaleById(favorite.localeId);
  const {toggleFavorite} = useFavorite(favorite);

  return (
    <SwipeToDeleteRow key={favorite.localeId} name={favorite.localeName} onDelete={toggleFavorite}>
      {locale ? (
        <LocaleRow locale={locale} />
      ) : (
        <RecordRow
          reference={favorite}
          leading={
            <LeadingColumn>
              <IconTile icon="map-marker-question-outline" />
            </LeadingColumn>
          }
          subtitle={favorite.localeCity}
          accessory={<FavoriteButton reference={favorite} />}
        />
      )}
    </SwipeToDeleteRow>
  );
}

export function FavoriteList() {
  const favorites = useAppSelector(selectFavorites);

  if (favorites.length === 0) {
    return (
      <SavedEmptyState
        icon="star"
        title="No favorites yet"
        message="Tap the star on a locale to keep its service times here."
      />
    );
  }
  return (
    <SectionedList
      sections={[{title: 'Your locales', note: SWIPE_HINT, items: favorites}]}
      getItemKey={favorite => favorite.localeId}
      renderItem={favorite => <FavoriteRow favorite={favorite} />}
    />
  );
}
