<?xml version="1.0" encoding="utf-8"?>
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
            android:fillColor="#FFFFFF"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2"
            android:strokeLineJoin="round"
            android:pathData="M36 22H37.4L19.4 77H14Z M64 22H62.6L80.6 77H86Z M50 31L59 38L60.4 43.6L50 36L39.6 43.6L41 38Z M50 54L65.8 66.6L68.4 77L50 63.2L31.6 77L34.2 66.6Z" />
    </group>
</vector>
