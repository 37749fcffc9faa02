import Mapbox from '@rnmapbox/maps';
import { act, render, screen } from '@testing-library/react-native';
import * as ReactNative from 'react-native';
import { createMapPorts } from '../../../src/adapters/mapbox/createMapPorts';
import { toPointFeature } from '../../../src/domain/map/clustering';
import { OfflineMapView } from '../../../src/features/map/offline/OfflineMapView';
import type { MapViewProps } from '../../../src/ports/MapView';
import { buildPlace } from '../../factories/directory';
import { SIZE } from './arbitraries';

const mockNativeMethods = {
  setCamera: jest.fn(),
  getClusterExpansionZoom: jest.fn(),
  getClusterLeaves: jest.fn(),
};

jest.mock('@rnmapbox/maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const createComponent =
    (name: string) =>
    ({ ref, ...props }: { ref: unknown; id?: string }) => {
      useImperativeHandle(ref, () => mockNativeMethods);
      return createElement(name, { ...props, testID: props.id ?? name });
    };
  const names = [
    'MapView',
    'Camera',
    'Images',
    'ShapeSource',
    'CircleLayer',
    'SymbolLayer',
    'MarkerView',
  ];
  return {
    ...Object.fromEntries(names.map(name => [name, createComponent(name)])),
    setAccessToken: jest.fn(),
    setTelemetryEnabled: jest.fn(),
  };
});

const PLACE = buildPlace({ id: 'ranao' });
const CENTER = { lat: 14.6, lng: 121 };
const CLUSTER = toPointFeature(CENTER, { cluster: true, point_count: 12 });

const getProps = (testId: string) => screen.getByTestId(testId).props;
const pressFeature = (feature: object) =>
  act(async () => getProps('places').onPress({ features: [feature] }));

async function renderMap() {
  const { MapView } = createMapPorts('pk.test');
  const props = {
    size: SIZE,
    points: [PLACE],
    camera: { center: CENTER, zoom: 9 },
    isInteractive: true,
    onCameraChange: jest.fn(),
    onSelect: jest.fn(),
    onLoadFailure: jest.fn(),
  };
  render(<MapView {...props} />);
  await act(async () => {});
  const update = (changes: Partial<MapViewProps>) =>
    screen.rerender(<MapView {...props} {...changes} />);
  return { ...props, update };
}

function moveCamera(...zooms: number[]) {
  for (const zoom of zooms) {
    getProps('MapView').onCameraChanged({
      properties: { center: [124, 8], zoom },
    });
  }
  jest.advanceTimersByTime(500);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(Mapbox.setAccessToken).mockResolvedValue('pk.test');
  jest.spyOn(ReactNative, 'useColorScheme').mockReturnValue('light');
});

describe('initialisation', () => {
  it.each([undefined, '', ' '])('uses no Mapbox for the token %p', token => {
    expect(createMapPorts(token)).toEqual({
      MapView: OfflineMapView,
      offlinePackManager: undefined,
    });
  });

  it('does not start Mapbox before the first map', () => {
    createMapPorts('pk.test');
    expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
  });

  it('waits for the token before it calls or mounts anything else', async () => {
    jest.mocked(Mapbox.setAccessToken).mockReturnValue(new Promise(() => {}));
    await renderMap();
    expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
    expect(screen.queryByTestId('MapView')).toBeNull();
  });

  it('turns telemetry off', async () => {
    await renderMap();
    expect(jest.mocked(Mapbox.setTelemetryEnabled).mock.calls).toEqual([
      [false],
    ]);
  });

  it('starts again after a failed start', async () => {
    jest
      .mocked(Mapbox.setAccessToken)
      .mockRejectedValueOnce(new Error('Refused'));
    const { update } = await renderMap();
    await act(async () => update({ onLoadFailure: jest.fn() }));
    expect(screen.getByTestId('MapView')).toBeOnTheScreen();
  });

  it('reports a failed start as a style failure', async () => {
    jest.mocked(Mapbox.setAccessToken).mockRejectedValue(new Error('Refused'));
    const { onLoadFailure } = await renderMap();
    expect(onLoadFailure).toHaveBeenCalledWith('style');
  });
});

describe('style', () => {
  it('follows the dark theme', async () => {
    jest.spyOn(ReactNative, 'useColorScheme').mockReturnValue('dark');
    await renderMap();
    expect(getProps('MapView').styleURL).toBe(
      'mapbox://styles/mapbox/dark-v11',
    );
  });

  it('tells a missing style from missing tiles', async () => {
    const { onLoadFailure } = await renderMap();
    getProps('MapView').onMapLoadingError();
    getProps('MapView').onDidFinishLoadingStyle();
    getProps('MapView').onMapLoadingError();
    expect(onLoadFailure.mock.calls.flat()).toEqual(['style', 'tiles']);
  });

  it('draws pins from a source that needs no glyphs', async () => {
    await renderMap();
    const textLayers = screen
      .getByTestId('places')
      .findAll(node => node.props.style?.textField);
    expect(textLayers).toEqual([]);
  });
});

describe('markers', () => {
  it('selects a pressed pin', async () => {
    const { onSelect } = await renderMap();
    await pressFeature(getProps('places').shape.features[0]);
    expect(onSelect).toHaveBeenCalledWith(['ranao']);
  });

  it('zooms to where a pressed cluster splits', async () => {
    mockNativeMethods.getClusterExpansionZoom.mockResolvedValue(12);
    const { onCameraChange } = await renderMap();
    await pressFeature(CLUSTER);
    expect(onCameraChange).toHaveBeenCalledWith({
      center: CENTER,
      zoom: 12.75,
    });
  });

  it('selects all places of a cluster that never splits', async () => {
    mockNativeMethods.getClusterExpansionZoom.mockResolvedValue(19);
    mockNativeMethods.getClusterLeaves.mockResolvedValue({
      features: ['a', 'b'].map(id => toPointFeature(CENTER, { id })),
    });
    const { onSelect } = await renderMap();
    await pressFeature(CLUSTER);
    expect(mockNativeMethods.getClusterLeaves).toHaveBeenCalledWith(
      CLUSTER,
      12,
      0,
    );
    expect(onSelect).toHaveBeenCalledWith(['a', 'b']);
  });

  it('does not render the source again when only the camera changes', async () => {
    const { update } = await renderMap();
    const sourceProps = getProps('places');
    update({ camera: { center: CENTER, zoom: 10 } });
    expect(getProps('places').onPress).toBe(sourceProps.onPress);
  });
});

describe('camera', () => {
  it('moves to a new camera, longitude first', async () => {
    const { update } = await renderMap();
    update({ camera: { center: CENTER, zoom: 10 } });
    expect(mockNativeMethods.setCamera.mock.calls).toMatchObject([
      [{ centerCoordinate: [121, 14.6], zoomLevel: 10 }],
    ]);
  });

  it('reports only the end of a gesture', async () => {
    const { onCameraChange } = await renderMap();
    getProps('MapView').onDidFinishLoadingStyle();
    moveCamera(10, 11);
    expect(onCameraChange.mock.calls).toEqual([
      [{ center: { lat: 8, lng: 124 }, zoom: 11 }],
    ]);
  });

  it('does not send a reported camera back to Mapbox', async () => {
    const { onCameraChange, update } = await renderMap();
    getProps('MapView').onDidFinishLoadingStyle();
    moveCamera(11);
    update({ camera: onCameraChange.mock.calls[0][0] });
    expect(mockNativeMethods.setCamera).not.toHaveBeenCalled();
  });

  it('ignores the default camera of a map without a style', async () => {
    const { onCameraChange } = await renderMap();
    moveCamera(0);
    expect(onCameraChange).not.toHaveBeenCalled();
  });
});

it('draws the user’s position without moving the camera', async () => {
  const { update } = await renderMap();

  update({ userPosition: { lat: 8, lng: 124 } });

  expect(getProps('MarkerView').coordinate).toEqual([124, 8]);
  expect(mockNativeMethods.setCamera).not.toHaveBeenCalled();
});
