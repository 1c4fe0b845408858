import type {FormControl} from '../../components/forms/types';
import type {OccasionFormValues} from '../../domain/forms/occasionForm';

export interface OccasionFieldProps {
  control: FormControl<OccasionFormValues>;
}
