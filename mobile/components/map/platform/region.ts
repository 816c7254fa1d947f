import type { Position } from '@debei/core/distance';
import type { LatLng, Region } from 'react-native-maps';
import { boundsSeen, TILE, type Camera } from '../camera';
import type { Size } from '../types';

export const coordinateOf = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });

export function regionOf(camera: Camera, size: Size): Region {
  const { west, south, east, north } = boundsSeen(camera, size);
  // A map fits the whole region in. Kept flat, its width alone sets the zoom, whatever the padding.
  const latitudeDelta = (north - south) / 10;
  return { ...coordinateOf(camera), latitudeDelta, longitudeDelta: east - west };
}

export const cameraOf = (region: Region, { width }: Size): Camera => ({
  lat: region.latitude,
  lng: region.longitude,
  zoom: Math.log2((360 * width) / (TILE * Math.abs(region.longitudeDelta))),
});
