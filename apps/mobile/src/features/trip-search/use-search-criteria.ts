import type { StopReference } from '@bus/contract';
import { useSelector } from 'react-redux';
import { useAppDispatch } from '../../state/core-state';
import { useActor } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { searchChanged, type TripSearchChoices, selectSearchChoices } from './trip-search-slice';

interface SearchCriteria {
  origin: StopReference | null;
  destination: StopReference | null;
  date: string;
  changeCriteria: (choices: TripSearchChoices) => void;
}

/** The origin defaults to the counter's stop. The date defaults to today and is never in the past. */
export function useSearchCriteria(): SearchCriteria {
  const dispatch = useAppDispatch();
  const { counter } = useActor();
  const today = useToday();
  const counterStop = counter && { id: counter.stopId, name: counter.stopName };
  const { origin = counterStop, destination = null, date = today } = useSelector(selectSearchChoices);
  return {
    origin,
    destination,
    date: date < today ? today : date,
    changeCriteria: (choices) => void dispatch(searchChanged(choices)),
  };
}
