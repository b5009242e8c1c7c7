export { ResetPasswordScreen as default } from '../../features/passwords/reset-password-screen';
