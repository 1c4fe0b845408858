import React from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Sheet from '../../../components/layout/Sheet';
import {useSheet} from '../../../components/layout/useSheet';
import OptionList from '../../../components/OptionList';
import Touchable from '../../../components/Touchable';
import {
  SORT_DIRECTIONS,
  SORT_KEYS,
  type SortDirection,
  type SortKey,
} from '../../../domain/enums';
import type {DrawerSort} from '../../../domain/schemas';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {settingsUpdated} from '../../../store/drawerSlice';
import {selectDrawerSort} from '../../../store/selectors';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';

const SORT_LABELS: Record<SortKey, Record<'title' | SortDirection, string>> = {
  name: {title: 'Name', ascending: 'A to Z', descending: 'Z to A'},
  catalogueNo: {
    title: 'Number',
    ascending: 'lowest first',
    descending: 'highest first',
  },
  keptSinceYear: {
    title: 'Year kept',
    ascending: 'earliest first',
    descending: 'latest first',
  },
  updatedAt: {
    title: 'Recently edited',
    ascending: 'oldest first',
    descending: 'newest first',
  },
};

const formatSort = ({key, direction}: DrawerSort) =>
  `${SORT_LABELS[key].title}, ${SORT_LABELS[key][direction]}`;

const SORT_OPTIONS = SORT_KEYS.flatMap(key =>
  SORT_DIRECTIONS.map(direction => ({
    value: {key, direction},
    label: formatSort({key, direction}),
  })),
);

const SortButton: React.FC = () => {
  const dispatch = useAppDispatch();
  const sort = useAppSelector(selectDrawerSort);
  const sheet = useSheet();
  const selectedOption = SORT_OPTIONS.find(
    ({label}) => label === formatSort(sort),
  );

  const handleChange = (drawerSort: DrawerSort) => {
    dispatch(settingsUpdated({drawerSort}));
    sheet.close();
  };

  return (
    <>
      <Touchable
        aria-label={`Sort by: ${formatSort(sort)}`}
        style={styles.button}
        onPress={sheet.open}>
        <Icon name={`sort-${sort.direction}`} size={18} color="link" />
        <AppText variant="captionBold" color="link">
          {SORT_LABELS[sort.key].title}
        </AppText>
      </Touchable>
      {sheet.isOpen && (
        <Sheet title="Sort by" onClose={sheet.close}>
          <OptionList
            label="Sort by"
            options={SORT_OPTIONS}
            value={selectedOption?.value}
            onChange={handleChange}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 5,
    minHeight: MIN_TOUCH_SIZE,
  },
});

export default SortButton;
