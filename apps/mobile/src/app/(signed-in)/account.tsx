export { AccountScreen as default } from '../../features/balances/account-screen';
