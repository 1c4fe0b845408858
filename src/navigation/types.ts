import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {BackNoteFilter, OccasionFilter} from '../domain/entryQueries';

interface FormParams {
  /** The record to edit. */
  editId?: string;
  /** The record to prefill a new one from. */
  duplicateId?: string;
}

export interface EntryFormParams extends FormParams {
  postcardId?: string;
  date?: string;
}

interface PostcardFormParams extends FormParams {
  /** Set when an entry form is waiting for its first postcard. */
  isForEntry?: boolean;
}

export type RootStackParamList = {
  Home: undefined;
  PostcardList: undefined;
  PostcardDetail: {postcardId: string};
  PostcardForm: PostcardFormParams | undefined;
  OccasionList: OccasionFilter | undefined;
  OccasionForm: EntryFormParams | undefined;
  BackNoteList: BackNoteFilter | undefined;
  BackNoteForm: EntryFormParams | undefined;
  Yearbook: undefined;
  PostcardYear: {postcardId: string; year: number};
  Settings: undefined;
  Import: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
