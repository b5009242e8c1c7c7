export { ChangePasswordScreen as default } from '../../features/passwords/change-password-screen';
