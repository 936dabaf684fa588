import {screen} from '@testing-library/react-native';

import {getAerodrome} from '../../../dev/sampleData/aerodromes';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {AerodromeNotamPanel} from './AerodromeNotamPanel';

describe('AerodromeNotamPanel', () => {
  it("lists the aerodrome's own items", async () => {
    renderWithProviders(
      <AerodromeNotamPanel aerodrome={getAerodrome('EPKK')} />,
    );

    expect(await screen.findByText('EPKK · Taxiway closed')).toBeOnTheScreen();
    expect(screen.queryByText('EPWA · Taxiway closed')).toBeNull();
  });

  it('lists a current item before a future one', async () => {
    renderWithProviders(
      <AerodromeNotamPanel aerodrome={getAerodrome('EPKK')} />,
    );

    const [firstTitle, secondTitle] = await screen.findAllByText(/^EPKK · /);
    expect(firstTitle).toHaveTextContent('EPKK · Taxiway closed');
    expect(secondTitle).toHaveTextContent('EPKK · ILS unserviceable');
  });

  it('says that a foreign aerodrome is not checked', async () => {
    renderWithProviders(
      <AerodromeNotamPanel
        aerodrome={{
          ...getAerodrome('EPKK'),
          icao: 'LOWW',
          lat: 48.11,
          lon: 16.57,
        }}
      />,
    );
    expect(await screen.findByText(/^Not checked: LOWW/)).toBeOnTheScreen();
  });
});
