export { TicketSearchScreen as default } from '../../../features/ticket-search/ticket-search-screen';
