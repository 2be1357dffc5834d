import { screen, waitFor } from "@testing-library/react-native";
import { createNarratingPhone } from "./test/narrationFixture";
import { openPlayerSheet } from "./test/renderPlayer";

it("stops background audio when termination unmounts the app", async () => {
  const phone = await createNarratingPhone({ settings: { backgroundAudio: true } });
  await openPlayerSheet(phone);

  screen.unmount();

  await waitFor(() =>
    expect(phone.audioPlayer.state).toMatchObject({ track: null, hasBackgroundPlayback: false }),
  );
});
