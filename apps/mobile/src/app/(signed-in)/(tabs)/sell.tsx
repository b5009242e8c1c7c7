export { TripSearchScreen as default } from '../../../features/trip-search/trip-search-screen';
