export { SignInScreen as default } from '@/src/screens/sign-in/SignInScreen';
