import { existsSync } from "node:fs";
import path from "node:path";
import { beforeAll, describe, expect, it } from "vitest";
import { MOBILE_DIRECTORY, runExpo } from "./runTool";

interface ManifestElement {
  $: Record<string, string>;
}

interface IntrospectedConfig {
  icon: string;
  ios: { bundleIdentifier: string };
  android: { package: string; adaptiveIcon: { foregroundImage: string } };
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown>; entitlements: object };
      android: {
        gradleProperties: object[];
        manifest: {
          manifest: {
            "uses-permission": ManifestElement[];
            application: [ManifestElement & { service: ManifestElement[] }];
          };
        };
      };
    };
  };
}

let config: IntrospectedConfig;

beforeAll(async () => {
  config = JSON.parse(
    await runExpo(["config", "--type", "introspect", "--json"]),
  ) as IntrospectedConfig;
});

it("has one identifier on both platforms", () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    "app.softspoken.reader",
    "app.softspoken.reader",
  ]);
});

it("points at icons that exist", () => {
  const icons = [config.icon, config.android.adaptiveIcon.foregroundImage];
  expect(icons.filter((icon) => !existsSync(path.join(MOBILE_DIRECTORY, icon)))).toEqual([]);
});

describe("iOS", () => {
  const getResults = () => config._internal.modResults.ios;

  it("has audio as its only background mode", () => {
    expect(getResults().infoPlist.UIBackgroundModes).toEqual(["audio"]);
  });

  it("asks for no permission", () => {
    expect(
      Object.keys(getResults().infoPlist).filter((key) => key.endsWith("UsageDescription")),
    ).toEqual([]);
  });

  it("needs no entitlement", () => {
    expect(getResults().entitlements).toEqual({});
  });
});

describe("Android", () => {
  const getManifest = () => config._internal.modResults.android.manifest.manifest;

  it("asks only for the network, haptics and background audio", () => {
    const permissions = getManifest()["uses-permission"].filter(
      ({ $ }) => $["tools:node"] !== "remove",
    );
    expect(permissions.map(({ $ }) => $["android:name"]).sort()).toEqual([
      "android.permission.FOREGROUND_SERVICE",
      "android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
    ]);
  });

  it("declares the media playback service", () => {
    const [application] = getManifest().application;
    expect(application.service.map(({ $ }) => $["android:foregroundServiceType"])).toEqual([
      "mediaPlayback",
    ]);
  });

  it("has backup turned off", () => {
    expect(getManifest().application[0].$["android:allowBackup"]).toBe("false");
  });

  it("raises the storage limit", () => {
    expect(config._internal.modResults.android.gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "200",
    });
  });
});
