<?xml version="1.0" encoding="utf-8"?>
<!-- assets/icon.svg with rounded corners, 96 dp wide on the 288 dp splash screen canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:translateX="32"
        android:translateY="32">
        <path
            android:fillColor="@color/primary"
            android:pathData="M9,0H23A9,9 0 0 1 32,9V23A9,9 0 0 1 23,32H9A9,9 0 0 1 0,23V9A9,9 0 0 1 9,0Z" />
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
