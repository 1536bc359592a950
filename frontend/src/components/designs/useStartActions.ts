import { useNavigation } from '@react-navigation/native';

import { useDesignLimit } from '@/hooks/useDesignLimit';

/** The two ways to start a design. At the design limit each one explains it and goes nowhere. */
export function useStartActions() {
  const navigation = useNavigation();
  const { runWithinLimit } = useDesignLimit();
  return {
    startBlankDesign: () => runWithinLimit(() => navigation.navigate('Plot')),
    startFromModel: () => runWithinLimit(() => navigation.navigate('Home', { screen: 'Models' })),
  };
}
