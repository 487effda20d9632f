<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/lastdrop_background</item>
        <item name="colorAccent">@color/lastdrop_primary</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:navigationBarColor">@color/lastdrop_background</item>
        <item name="android:statusBarColor">@color/lastdrop_background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowLightNavigationBar" tools:targetApi="27">?attr/isLightTheme</item>
        <item name="android:windowLightStatusBar">?attr/isLightTheme</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/lastdrop_background</item>
    </style>
</resources>
