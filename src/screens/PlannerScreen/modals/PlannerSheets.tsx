import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AltitudeSheet} from '@/modals/AltitudeSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import {TakeOffSheet} from '@/modals/TakeOffSheet';

import type {OpenSheet, PlannerSheet} from '../plannerSheet';
import {AircraftSheet} from './AircraftSheet';
import {CopyPointSheet} from './CopyPointSheet';
import {OverridesForm} from './OverridesForm';
import {RouteMenuSheet} from './RouteMenuSheet';
import {SaveRouteSheet} from './SaveRouteSheet';

interface PlannerSheetsProps {
  sheet: PlannerSheet;
  openSheet: OpenSheet;
  onClose: () => void;
}

export function PlannerSheets({
  sheet,
  openSheet,
  onClose,
}: PlannerSheetsProps): ReactElement {
  const {t} = useTranslation('planner');
  switch (sheet.name) {
    case 'menu':
      return <RouteMenuSheet onClose={onClose} />;
    case 'aircraft':
      return (
        <AircraftSheet
          onOverride={() => openSheet({name: 'overrides'})}
          onClose={onClose}
        />
      );
    case 'takeOff':
      return <TakeOffSheet isVisible onClose={onClose} />;
    case 'save':
      return <SaveRouteSheet onClose={onClose} />;
    case 'copy':
      return <CopyPointSheet pointIndex={sheet.pointIndex} onClose={onClose} />;
    case 'overrides':
      return (
        <BottomSheet
          isVisible
          title={t('overrides.title')}
          subtitle={t('overrides.subtitle')}
          onClose={onClose}>
          <OverridesForm onDone={onClose} />
        </BottomSheet>
      );
    case 'altitude':
      return (
        <AltitudeSheet isVisible legIndex={sheet.legIndex} onClose={onClose} />
      );
  }
}
