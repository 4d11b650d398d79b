<resources>
    <!-- Android 12 and later draw the launch screen from the app icon. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
