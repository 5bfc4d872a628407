<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:endColor="@color/ground_end"
        android:startColor="@color/ground_start" />
</shape>
