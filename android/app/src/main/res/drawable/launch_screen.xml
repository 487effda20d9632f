<!-- From Android 12, the system draws its own from the adaptive icon. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/lastdrop_background" />
    <item android:drawable="@drawable/launch_icon" android:gravity="center" />
</layer-list>
