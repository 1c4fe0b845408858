import React from 'react';
import IconButton from '../../../components/IconButton';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {settingsUpdated} from '../../../store/drawerSlice';
import {selectDrawerLayout} from '../../../store/selectors';

const LayoutButton: React.FC = () => {
  const dispatch = useAppDispatch();
  const nextLayout =
    useAppSelector(selectDrawerLayout) === 'list' ? 'grid' : 'list';
  return (
    <IconButton
      icon={nextLayout === 'grid' ? 'view-grid-outline' : 'view-agenda-outline'}
      label={`Show as ${nextLayout}`}
      onPress={() => dispatch(settingsUpdated({drawerLayout: nextLayout}))}
    />
  );
};

export default LayoutButton;
