import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from './routes';

/** Closes this screen once the record that it shows has been deleted. */
export function useLeaveWhen(gone: boolean): void {
  const navigation = useAppNavigation();

  useEffect(() => {
    if (gone) {
      navigation.dispatch({
        ...StackActions.pop(),
        target: navigation.getState().key,
      });
    }
  }, [gone, navigation]);
}
