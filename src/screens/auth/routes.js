import { EnterCodeScreen } from './EnterCodeScreen';
import { SignInScreen } from './SignInScreen';

export const SIGN_IN_ROUTES = {
  SignIn: SignInScreen,
  EnterCode: EnterCodeScreen,
};
