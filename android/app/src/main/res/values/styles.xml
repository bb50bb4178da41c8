<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorAccent">@color/action</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:statusBarColor">@color/bar</item>
        <item name="android:windowBackground">@color/bar</item>
    </style>

    <!-- Android 12 and later draw the splash screen; earlier versions show the window background. -->
    <style name="AppTheme.Launch">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/ic_mark</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/bar</item>
    </style>

</resources>
