import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';

import { listCircleKids, listCircles, listMembers } from '../../domain/circles/people';
import type { TabParamList } from '../../navigation/routes';
import type { Circle, Kid, Member } from '../../services/api/types';
import { useRows } from '../data/use-rows';

interface CircleTab {
  circle: Circle;
  kids: Kid[];
  members: Member[];
  selectCircle: (circleId: string) => void;
}

/** Returns undefined only while the tabs close after the user's last circle is gone. */
export function useCircleTab(): CircleTab | undefined {
  const rows = useRows();
  const navigation = useNavigation<NavigationProp<TabParamList, 'Circle'>>();
  const { params } = useRoute<RouteProp<TabParamList, 'Circle'>>();
  const circle = rows.getRow('circles', params?.circleId) ?? listCircles(rows)[0];
  if (!circle) return undefined;
  return {
    circle,
    kids: listCircleKids(rows, circle.id),
    members: listMembers(rows, circle.id),
    selectCircle: (circleId) => navigation.setParams({ circleId }),
  };
}
