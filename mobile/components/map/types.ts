import type { Position } from '@debei/core/distance';
import type { PlacePin } from '@debei/core/schemas/place';
import type { ComponentType } from 'react';
import type { Motif } from '@/theme/motifs';

export interface Pin extends Position {
  id: string;
  /** How many events or places it stands for. */
  count: number;
  motif: Motif;
  /** Only the town or village is known. */
  approximate?: boolean;
  /** A short name, read out and written under the pin. */
  label: string;
}

export interface PinMapProps {
  /** Clustered again whenever the array is a new one. */
  pins: readonly Pin[];
  /** What the pins' counts count. */
  counts: 'events' | 'places';
  selectedId: string | null;
  onSelect?: (pin: Pin | null) => void;
  /** A tap on the ground. */
  onTap?: (position: Position) => void;
  origin?: Position | null;
  /** The map opens close up on this spot, instead of following the pins. */
  around?: Position | null;
  /** Named close up on the drawn map, which has no streets to go by. */
  venues?: readonly PlacePin[];
  /** The height that a preview card covers. */
  bottomInset?: number;
  /** The height that a note covers while no pin is selected. The overview keeps clear of it. */
  noteHeight?: number;
}

export interface MiniMapProps {
  position: Position;
  motif: Motif;
  /** Only the town or village is known. */
  approximate?: boolean;
}

export interface Size {
  width: number;
  height: number;
}
export type Sized<Props> = Props & { size: Size };

export interface Maps {
  PinMap: ComponentType<Sized<PinMapProps>>;
  MiniMap: ComponentType<Sized<MiniMapProps>>;
}
