import { useIsFocused } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import createClient from 'openapi-fetch';
import type { ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

import { PlaybackPager } from '@/components/playback/PlaybackPager';
import { useActiveIndex } from '@/src/hooks/playback/useActiveIndex';
import { ServicesContext } from '@/src/hooks/useServices';
import type { AccountServices } from '@/src/services/account/accountServices';
import { playerRegistry } from '@/src/services/playback/__tests__/support/fakeExpoVideo';
import {
  buildPlayableClip,
  flushPromises,
} from '@/src/services/playback/__tests__/support/playbackFixtures';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

interface TestPagerProps {
  clipIds: string[];
  initialClipId?: string;
  sequence?: { onEnd: () => void };
}

function TestPager({ clipIds, initialClipId, sequence }: TestPagerProps) {
  const [activeIndex, setActiveIndex] = useActiveIndex(clipIds, initialClipId);
  const getPage = (index: number) => ({
    clip: buildPlayableClip({ id: clipIds[index], origin: { kind: 'friend' } }),
    caption: null,
    sideBar: null,
  });
  return (
    <PlaybackPager
      clipCount={clipIds.length}
      activeIndex={activeIndex}
      onActiveIndexChange={setActiveIndex}
      getPage={getPage}
      header={null}
      sequence={sequence}
    />
  );
}

/** Answers `/clips/{id}/play-url` with the clip's id as its URL. */
async function fetchPlayUrl(request: Request) {
  return Response.json({ url: request.url.split('/').at(-2), expiresAt: '2100-01-01T00:00:00Z' });
}

async function renderPager(props: TestPagerProps, { isOnline = true, fetch = fetchPlayUrl } = {}) {
  const services = {
    userId: 'user',
    device: {},
    api: createClient({ baseUrl: 'https://api.test', fetch }),
    connectivityStore: createStore(() => ({ isOnline })),
    appStateStore: createStore(() => ({ isForeground: true })),
    preferencesStore: createStore(() => ({ isMuted: false })),
  };
  const queryClient = new QueryClient();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services as unknown as AccountServices}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  render(<TestPager {...props} />, { wrapper });
  await act(flushPromises);
  return services;
}

async function performAction(actionName: string) {
  fireEvent(screen.getByLabelText(/^Video/), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await act(flushPromises);
}

const getPlayingPlayers = () => [...playerRegistry.players].filter((player) => player.playing);
const getPlayingClipIds = () => getPlayingPlayers().map((player) => player.source?.uri);
const getLoadedClipIds = () =>
  [...playerRegistry.players].map((player) => player.source?.uri).sort();

const clipIds = ['a', 'b', 'c', 'd', 'e'];

beforeEach(() => {
  playerRegistry.peakCount = 0;
  jest.mocked(useIsFocused).mockReturnValue(true);
});

describe('the player pool', () => {
  it('has at most three players through 200 clips, and none after closing', async () => {
    await renderPager({ clipIds: range(200).map((index) => `clip-${index}`) });
    for (let swipeCount = 0; swipeCount < 199; swipeCount += 1) await performAction('nextClip');
    expect(getPlayingClipIds()).toEqual(['clip-199']);

    screen.unmount();

    expect(playerRegistry.peakCount).toBe(3);
    expect(playerRegistry.players.size).toBe(0);
  }, 600_000);

  it('plays the initial clip and preloads its neighbors', async () => {
    await renderPager({ clipIds, initialClipId: 'c' });
    expect(getPlayingClipIds()).toEqual(['c']);
    expect(getLoadedClipIds()).toEqual(['b', 'c', 'd']);
  });

  it('preloads nothing until the initial clip has loaded', async () => {
    await renderPager({ clipIds, initialClipId: 'c' }, { fetch: () => new Promise(() => {}) });
    expect(playerRegistry.players.size).toBe(1);
  });

  it('limits the forward buffer of the neighbors only', async () => {
    await renderPager({ clipIds, initialClipId: 'b' });
    await performAction('nextClip');
    const bufferDurations = [...playerRegistry.players].map((player) => [
      player.source?.uri,
      player.asVideoPlayer().bufferOptions.preferredForwardBufferDuration,
    ]);
    expect(Object.fromEntries(bufferDurations)).toStrictEqual({ b: 3, c: undefined, d: 3 });
  });

  it('shrinks to one player after a decoder error', async () => {
    await renderPager({ clipIds, initialClipId: 'c' });
    act(() => getPlayingPlayers()[0]?.emitError('MediaCodecVideoRenderer error'));
    await performAction('nextClip');
    expect(getLoadedClipIds()).toEqual(['d']);
  });

  it('keeps only a paused active player under another screen', async () => {
    await renderPager({ clipIds, initialClipId: 'c' });
    jest.mocked(useIsFocused).mockReturnValue(false);
    screen.rerender(<TestPager clipIds={clipIds} />);
    expect(getLoadedClipIds()).toEqual(['c']);
    expect(getPlayingClipIds()).toEqual([]);
  });
});

it('keeps the position when an earlier clip is removed', async () => {
  await renderPager({ clipIds, initialClipId: 'c' });
  act(() => getPlayingPlayers()[0]?.emitTime(4));
  screen.rerender(<TestPager clipIds={['b', 'c', 'd', 'e']} />);
  await act(flushPromises);
  expect(getPlayingPlayers()).toMatchObject([{ source: { uri: 'c' }, currentTime: 4 }]);
});

it('pauses in the background', async () => {
  const { appStateStore } = await renderPager({ clipIds });
  act(() => appStateStore.setState({ isForeground: false }));
  expect(getPlayingClipIds()).toEqual([]);
});

it('starts an offline clip when the network returns', async () => {
  const { connectivityStore } = await renderPager({ clipIds }, { isOnline: false });
  expect(screen.getByText('Not available offline')).toBeOnTheScreen();
  act(() => connectivityStore.setState({ isOnline: true }));
  await act(flushPromises);
  expect(getPlayingClipIds()).toEqual(['a']);
});

describe('a sequence', () => {
  it('advances at the end of a clip', async () => {
    await renderPager({ clipIds, sequence: { onEnd: jest.fn() } });
    act(() => getPlayingPlayers()[0]?.emitEnd());
    await act(flushPromises);
    expect(getPlayingClipIds()).toEqual(['b']);
    expect(screen.getByRole('progressbar', { name: 'Clip 2 of 5' })).toBeOnTheScreen();
  });

  it('reports the end of the last clip', async () => {
    const onEnd = jest.fn();
    await renderPager({ clipIds, initialClipId: 'e', sequence: { onEnd } });
    act(() => getPlayingPlayers()[0]?.emitEnd());
    expect(onEnd).toHaveBeenCalledTimes(1);
  });
});
