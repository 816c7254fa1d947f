import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';
import type { PhotoProps } from './Photo';

const blurOf = (hash: string): string =>
  thumbHashToDataURL(Uint8Array.from(atob(hash), (byte) => byte.charCodeAt(0)));

/** A browser caches pictures itself, so expo-image would only add to the first screen's scripts. */
export function Photo({ uri, token, placeholder, onError }: PhotoProps) {
  const blur = useMemo(() => placeholder && blurOf(placeholder), [placeholder]);
  const Picture = token ? FetchedLayer : Layer;
  return (
    <>
      {blur ? <Layer key={blur} uri={blur} /> : null}
      <Picture key={uri} uri={uri} token={token} onError={onError} />
    </>
  );
}

function Layer({ uri, onError }: PhotoProps) {
  return <Image source={{ uri }} alt="" onError={onError} style={StyleSheet.absoluteFill} />;
}

/** An image tag cannot send the session. */
function FetchedLayer({ uri, token, onError }: PhotoProps) {
  const [local, setLocal] = useState<string>();
  const fail = useEffectEvent(() => onError?.());
  useEffect(() => {
    const leaving = new AbortController();
    let address = '';
    async function load(): Promise<void> {
      const reply = await fetch(uri, {
        headers: { Authorization: `Bearer ${token}` },
        signal: leaving.signal,
      });
      if (!reply.ok) return fail();
      address = URL.createObjectURL(await reply.blob());
      setLocal(address);
    }
    load().catch(() => leaving.signal.aborted || fail());
    return () => {
      leaving.abort();
      URL.revokeObjectURL(address);
    };
  }, [uri, token]);
  return local ? <Layer uri={local} /> : null;
}
