<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/icon.svg, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group
        android:translateX="10"
        android:translateY="10">
        <path
            android:pathData="M6,20.2C10,19.2 11.2,11 17,11C21.2,11 22.4,16 26,17.2"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="2.6" />
        <path
            android:pathData="M12.2,21.2H21"
            android:strokeColor="#A5F3FC"
            android:strokeLineCap="round"
            android:strokeWidth="2.6" />
    </group>
</vector>
