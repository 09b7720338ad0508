import { MS_PER_MINUTE } from '@fairpace/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { advanceClock, restartPhone, startPhone } from './flightScenario';
import { setOffline } from './mockApi';

/** An offline phone that starts on the storage that an earlier release wrote 26 minutes into a round. */
export async function startPhoneWithStorage(storedValues) {
  const phone = await startPhone();
  phone.flightRuntime.stop();
  setOffline();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(storedValues));
  advanceClock(26 * MS_PER_MINUTE);
  return restartPhone(phone);
}
