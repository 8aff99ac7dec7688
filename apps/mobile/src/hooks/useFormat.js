import { formattersFor } from '../helpers/format.helper';
import { useLanguage } from './useLanguage';

/** Money, date and time formatters in the app's language. */
export const useFormat = () => formattersFor(useLanguage().language);
