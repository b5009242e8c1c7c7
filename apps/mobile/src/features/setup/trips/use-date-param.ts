import { dateSchema } from '@bus/contract';
import { useLocalSearchParams } from 'expo-router';
import { useToday } from '../../../state/use-server-time';

/** Returns the screen's `date` parameter, or today if it is missing or invalid. */
export function useDateParam(): string {
  const today = useToday();
  return dateSchema.safeParse(useLocalSearchParams().date).data ?? today;
}
