<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/page</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The app has its own dark theme, and a forced one would alter the warning colours. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="colorAccent">@color/accent</item>
    </style>

    <!-- Android 12 and later draw the launcher icon themselves. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page</item>
    </style>

</resources>
