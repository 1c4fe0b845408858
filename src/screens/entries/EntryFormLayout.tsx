import React from 'react';
import FormScrollView from '../../components/forms/FormScrollView';
import IconButton from '../../components/IconButton';
import BarButton from '../../components/layout/BarButton';
import ScreenHeader from '../../components/layout/ScreenHeader';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import AppScreen from '../shared/AppScreen';

interface EntryFormLayoutProps {
  title: string;
  favouriteField: React.ReactNode;
  /** Absent for a new entry. */
  editActions?: {onDuplicate: () => void; onDelete: () => void};
  onSave: () => void;
  children: React.ReactNode;
}

const EntryFormLayout: React.FC<EntryFormLayoutProps> = ({
  title,
  favouriteField,
  editActions,
  onSave,
  children,
}) => {
  const navigation = useRootNavigation();
  return (
    <AppScreen
      isUndoHidden
      header={
        <ScreenHeader
          title={title}
          closeLabel="Cancel"
          onBack={navigation.goBack}>
          {favouriteField}
          {editActions && (
            <>
              <IconButton
                icon="content-copy"
                label="Duplicate"
                onPress={editActions.onDuplicate}
              />
              <IconButton
                icon="trash-can-outline"
                label="Delete"
                onPress={editActions.onDelete}
              />
            </>
          )}
        </ScreenHeader>
      }
      bottomBar={<BarButton title="Save" onPress={onSave} />}>
      <FormScrollView>{children}</FormScrollView>
    </AppScreen>
  );
};

export default EntryFormLayout;
