import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import type { Camera } from '../../src/domain/map/projection';
import type { MapView, MapViewProps } from '../../src/ports/MapView';

export interface FakeMap {
  MapView: MapView;
  /** Every camera that the app has requested, oldest first. */
  cameraMoves: Camera[];
  /** How the next mounted view loads. */
  loadOutcome: 'loaded' | 'refused' | 'pending';
  /** The props of the latest render, for events that have no button. */
  props?: MapViewProps;
}

/** Creates a map that renders each point as a button named after its place. */
export function createFakeMap(): FakeMap {
  const fakeMap: FakeMap = {
    MapView: FakeMapView,
    cameraMoves: [],
    loadOutcome: 'loaded',
  };

  function FakeMapView(props: MapViewProps) {
    const { points, camera, onSelect, onLoad, onLoadFailure } = props;

    useEffect(() => {
      fakeMap.props = props;
    });

    useEffect(() => {
      fakeMap.cameraMoves.push(camera);
    }, [camera]);

    useEffect(() => {
      if (fakeMap.loadOutcome === 'loaded') {
        onLoad?.();
      } else if (fakeMap.loadOutcome === 'refused') {
        onLoadFailure?.('style');
      }
    }, [onLoad, onLoadFailure]);

    return (
      <View testID="fake-map">
        {points.map(point => (
          <Pressable
            key={point.id}
            role="button"
            aria-label={point.name}
            onPress={() => onSelect([point.id])}
          />
        ))}
      </View>
    );
  }

  return fakeMap;
}
