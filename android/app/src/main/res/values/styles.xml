<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/app_accent</item>
        <item name="colorBackgroundFloating">@color/app_surface</item>
        <item name="android:colorBackgroundFloating">@color/app_surface</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:windowBackground">@color/app_background</item>
    </style>

    <!-- Android 12 and later draw the splash screen attributes. Earlier versions draw windowBackground. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/app_background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_logo</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/app_background</item>
    </style>

</resources>
