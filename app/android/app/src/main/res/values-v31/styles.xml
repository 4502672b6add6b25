<resources>
    <!-- From Android 12 the system draws the icon on the window's colour. -->
    <style name="LaunchTheme" parent="AppTheme" />
</resources>
