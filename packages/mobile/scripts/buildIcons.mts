// Writes the Android and iOS icons from src/assets/icon.svg.
import { readFileSync, writeFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import sharp from 'sharp';
import { resolveAppPath } from './paths.mjs';

const IOS_CATALOG = resolveAppPath('ios/Gapwise/Images.xcassets');
const ANDROID_FOREGROUND_FILE = resolveAppPath(
  'android/app/src/main/res/drawable/ic_launcher_foreground.xml'
);
const APP_ICON_SIZE_PX = 1024;
const LAUNCH_ICON_SIZE_PT = 96;

const iconSvg = readFileSync(resolveAppPath('src/assets/icon.svg'), 'utf8');

function renderSvg(svg: string, sizePx: number) {
  return sharp(Buffer.from(svg)).resize(sizePx);
}

async function writeIosIcons() {
  // The App Store rejects an icon with an alpha channel.
  await renderSvg(iconSvg, APP_ICON_SIZE_PX)
    .removeAlpha()
    .toFile(`${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`);

  const roundedSvg = iconSvg.replace('<rect ', '<rect rx="22" ');
  for (const scale of [2, 3]) {
    await renderSvg(roundedSvg, LAUNCH_ICON_SIZE_PT * scale).toFile(
      `${IOS_CATALOG}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`
    );
  }
}

// The group fits the 100-unit mark inside the adaptive icon's 66 dp safe circle.
function writeAndroidForeground() {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  });
  const mark: Record<string, string> = parser.parse(iconSvg).svg.path;
  writeFileSync(
    ANDROID_FOREGROUND_FILE,
    `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/assets/icon.svg by scripts/buildIcons.mts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.66"
        android:scaleY="0.66"
        android:translateX="21"
        android:translateY="19.5">
        <path
            android:fillColor="${mark.fill}"
            android:strokeColor="${mark.stroke}"
            android:strokeWidth="${mark['stroke-width']}"
            android:strokeLineJoin="${mark['stroke-linejoin']}"
            android:pathData="${mark.d}" />
    </group>
</vector>
`
  );
}

await writeIosIcons();
writeAndroidForeground();
