import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PremiumBenefits } from '../membership/PremiumBenefits';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';
import { ListGroup } from '../shared/ListGroup';
import { ScrollContent } from '../shared/ScrollContent';
import { StickyFooter } from '../shared/StickyFooter';
import { ExportRow } from './ExportRow';

export function LockedDashboard(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <ScrollContent>
        <EmptyState
          isCompact
          illustration="locked"
          title="See where the money goes"
          message="The dashboard comes with Premium, and covers your past orders too."
        />
        <PremiumBenefits />
        <ListGroup title="On every plan">
          <ExportRow />
        </ListGroup>
      </ScrollContent>
      <StickyFooter>
        <Button label="Unlock with Premium" icon="crown" onPress={() => navigation.navigate('Membership')} />
      </StickyFooter>
    </>
  );
}
