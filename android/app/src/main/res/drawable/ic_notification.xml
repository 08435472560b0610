<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/icon.svg. The status bar uses only their alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:translateX="-4"
        android:translateY="-4">
        <path
            android:pathData="M6,20.2C10,19.2 11.2,11 17,11C21.2,11 22.4,16 26,17.2M12.2,21.2H21"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="2.6" />
    </group>
</vector>
