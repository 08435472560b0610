import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Schemas } from '../api/types';

export type RootStackParams = {
  Home: undefined;
  Reason: undefined;
  Damages: undefined;
  Analysis: undefined;
  Location: { requestId: string };
  Results: { requestId: string };
  RepairerDetail: {
    repairerId: string;
    /** Absent when the screen is opened from an offer. */
    estimate?: { requestId: string; quote: Schemas['Quote'] };
  };
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
