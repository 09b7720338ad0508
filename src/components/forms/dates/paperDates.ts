import { enGB, registerTranslation } from 'react-native-paper-dates';

import { PICKER_LOCALE } from './calendarDates';

registerTranslation(PICKER_LOCALE, enGB);

export { Calendar, TimePicker } from 'react-native-paper-dates';
